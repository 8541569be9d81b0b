import { toDraftPhoto } from '@onetwo/domain/media/photo';
import type { Evidence } from '@onetwo/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useEvidence } from '../../../hooks/moderation/useReportQueue';
import { getErrorMessage } from '../../../lib/errors';
import { Skeleton, SkeletonGroup } from '../../common/Skeleton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { Photo } from '../../media/Photo';
import { PhotoViewer } from '../../media/PhotoViewer';
import { YouTubePlayer } from '../../media/YouTubePlayer';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';

function EvidenceContent({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const { title, body, photoKeys, youtubeId } = evidence;
  return (
    <>
      {title !== '' && <Text variant="label">{title}</Text>}
      {body !== '' && (
        <Text variant="bodySmall" selectable>
          {body}
        </Text>
      )}
      {photoKeys.length > 0 && (
        <Row gap="sm" isWrapping>
          {photoKeys.map((key, index) => (
            <Touchable
              key={key}
              label={t('moderation.queue.photoLabel', { number: index + 1 })}
              onPress={() => setPhotoIndex(index)}
            >
              <Photo mediaKey={key} style={styles.photo} />
            </Touchable>
          ))}
          <PhotoViewer
            photos={photoKeys.map(toDraftPhoto)}
            index={photoIndex}
            onClose={() => setPhotoIndex(null)}
          />
        </Row>
      )}
      {youtubeId !== null && <YouTubePlayer youtubeId={youtubeId} />}
    </>
  );
}

/** The operators' copy of the content, quoted. */
export function EvidenceView({
  reportId,
  label,
}: {
  reportId: string;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: evidence, error, isPending } = useEvidence(reportId);
  return (
    <Column gap="xs" style={styles.quotation}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {isPending && (
        <SkeletonGroup>
          <Skeleton width="80%" height={16} />
        </SkeletonGroup>
      )}
      {evidence && <EvidenceContent key={reportId} evidence={evidence} />}
      {!isPending && !evidence && (
        <Text variant="bodySmall" color="textSecondary">
          {error ? getErrorMessage(error) : t('moderation.queue.noEvidence')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quotation: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.background },
  photo: { width: 72, height: 72, borderRadius: radius.sm },
}));
