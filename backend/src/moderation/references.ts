import type { Target } from '@onetwo/domain/moderation/report';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

export function queryOpenReports(firestore: Firestore, target: Target): Query {
  return firestore
    .collection('reports')
    .where('targetType', '==', target.targetType)
    .where('targetId', '==', target.targetId)
    .where('parentId', '==', target.parentId)
    .where('status', '==', 'open');
}

export function getEvidenceReference(reportReference: DocumentReference): DocumentReference {
  return reportReference.collection('evidence').doc('content');
}
