import { CORNERS, type Bout } from '@onetwo/domain/tournaments/bout';
import type { ImportRow } from '@onetwo/domain/tournaments/operatorInputs';
import type { ImportPlan } from '@onetwo/domain/tournaments/planImport';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Column, Row } from '../../common/Stack';
import { StatTile } from '../../common/StatTile';
import { formatCategory, formatCornerName, formatSlot } from '../boutLabels';
import { PreviewGroup } from './PreviewGroup';

const BOUT_GROUPS = ['removedBouts', 'retainedBouts', 'addedBouts'] as const;

function listUnmatchedGymNames(rows: ImportRow[]): string[] {
  const corners = rows.flatMap(({ red, blue }) => [red, blue]);
  return [
    ...new Set(corners.filter(({ gymId }) => gymId === null).map(({ gymName }) => gymName)),
  ].filter(Boolean);
}

export function ImportPreview({
  plan,
  rows,
}: {
  plan: ImportPlan;
  rows: ImportRow[];
}): ReactElement {
  const { t } = useTranslation();
  const boutsById = new Map([...plan.bouts, ...plan.removedBouts].map((bout) => [bout.id, bout]));
  const unmatchedGymNames = listUnmatchedGymNames(rows);

  function renderBout(bout: Bout): ReactElement {
    const names = CORNERS.map((corner) => formatCornerName(t, bout, corner, boutsById));
    return (
      <ListRow
        key={bout.id}
        title={names.join(` ${t('tournaments.bout.versus')} `)}
        subtitle={`${formatSlot(t, bout)} · ${formatCategory(bout)}`}
      />
    );
  }

  return (
    <Column gap="lg">
      <Row gap="sm">
        <StatTile icon="add" label={t('tournaments.import.added')} value={plan.addedBouts.length} />
        <StatTile
          icon="sync"
          tone="info"
          label={t('tournaments.import.matched')}
          value={plan.matchedCount}
        />
        <StatTile
          icon="delete-outline"
          tone={plan.removedBouts.length > 0 ? 'danger' : 'neutral'}
          label={t('tournaments.import.removed')}
          value={plan.removedBouts.length}
        />
      </Row>
      {unmatchedGymNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('tournaments.import.unmatchedGyms')}
          message={unmatchedGymNames.join(', ')}
        />
      )}
      {BOUT_GROUPS.map((group) => (
        <PreviewGroup
          key={group}
          title={t(`tournaments.import.${group}`)}
          items={plan[group]}
          renderItem={renderBout}
        />
      ))}
    </Column>
  );
}
