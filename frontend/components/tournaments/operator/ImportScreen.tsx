import { createGymMatcher } from '@onetwo/domain/tournaments/gymMatching';
import { createImportRows } from '@onetwo/domain/tournaments/importRows';
import { parseBoutSheet } from '@onetwo/domain/tournaments/parseBoutSheet';
import { planImport } from '@onetwo/domain/tournaments/planImport';
import type { SheetError } from '@onetwo/domain/tournaments/sheet/sheetError';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useServices } from '../../../hooks/common/useServices';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymDirectory } from '../../../hooks/gyms/useGymDirectory';
import { useInitialRingDay } from '../../../hooks/tournaments/useInitialRingDay';
import type { TournamentData } from '../../../hooks/tournaments/useTournament';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { pickSheetFile, type SheetFile } from '../../../services/tournaments/sheetFile';
import { confirmAction } from '../../../store/dialogStore';
import { showErrorToast } from '../../../store/toastStore';
import { FormScreen } from '../../common/FormScreen';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { PickerField } from '../../common/PickerField';
import { TextField } from '../../common/TextField';
import { ImportPreview } from './ImportPreview';
import { PreviewGroup } from './PreviewGroup';
import { RingDayFields } from './RingDayFields';
import { TournamentGate } from './TournamentGate';

function ImportForm({ tournament, bouts }: TournamentData): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const importBouts = useTournamentMutation('importBouts');
  const gymDirectory = useGymDirectory();
  const [pastedText, setPastedText] = useState('');
  const [file, setFile] = useState<SheetFile | null>(null);
  const [defaults, setDefaults] = useState(useInitialRingDay(tournament));
  const text = file?.text ?? pastedText;
  const hasInput = file !== null || text.trim() !== '';
  const { leave } = useDiscardGuard(hasInput);

  const sheet = parseBoutSheet(text);
  const matchGym = createGymMatcher(gymDirectory.data ?? []);
  const { rows, errors: slotErrors } = createImportRows(
    sheet.bouts,
    tournament,
    defaults,
    matchGym,
  );
  const errors = [...sheet.errors, ...slotErrors];
  // A skipped row would look like a dropped bout, so a sheet with errors is not imported in part.
  const plan = errors.length === 0 ? planImport(bouts, rows, 'preview') : null;

  function pickFile(): void {
    pickSheetFile(services).then((pickedFile) => pickedFile && setFile(pickedFile), showErrorToast);
  }

  async function submitImport(): Promise<void> {
    const removedBoutIds = plan?.removedBouts.map(({ id }) => id) ?? [];
    const isConfirmed =
      removedBoutIds.length === 0 ||
      (await confirmAction({
        title: t('tournaments.import.confirmTitle', { count: removedBoutIds.length }),
        message: t('tournaments.import.confirmMessage'),
        confirmLabel: t('tournaments.import.submit'),
        isDestructive: true,
      }));
    if (isConfirmed)
      importBouts.mutate(
        { tournamentId: tournament.id, rows, removedBoutIds },
        { onSuccess: () => leave() },
      );
  }

  function renderError({ row, code, value }: SheetError, index: number): ReactElement {
    return (
      <ListRow
        key={index}
        icon="error-outline"
        tone="danger"
        title={
          row === null ? t('tournaments.import.wholeSheet') : t('tournaments.import.row', { row })
        }
        subtitle={t(`tournaments.sheetErrors.${code}`, { value })}
      />
    );
  }

  return (
    <FormScreen
      title={t('tournaments.ringside.importSheet')}
      submitLabel={t('tournaments.import.submit')}
      onSubmit={submitImport}
      isSubmitting={importBouts.isPending}
      isSubmitDisabled={plan === null || gymDirectory.isLoading}
    >
      {file === null && (
        <TextField
          multiline
          label={t('tournaments.import.paste')}
          placeholder={t('tournaments.import.placeholder')}
          value={pastedText}
          onChangeText={setPastedText}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.sheetText}
        />
      )}
      {pastedText === '' && (
        <PickerField
          label={t('tournaments.import.file')}
          icon="upload-file"
          text={file?.name ?? null}
          placeholder={t('tournaments.import.pickFile')}
          onPress={pickFile}
          onClear={() => setFile(null)}
        />
      )}
      <RingDayFields
        tournament={tournament}
        value={defaults}
        onChange={setDefaults}
        showsDay={sheet.bouts.some(({ day }) => day === '')}
        showsRing={sheet.bouts.some(({ ring }) => ring === '')}
      />
      {hasInput ? (
        <PreviewGroup
          title={t('tournaments.import.errors')}
          items={errors}
          renderItem={renderError}
        />
      ) : (
        <Notice title={t('tournaments.import.helpTitle')} message={t('tournaments.import.help')} />
      )}
      {plan && <ImportPreview plan={plan} rows={rows} />}
    </FormScreen>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TournamentGate title={t('tournaments.ringside.importSheet')}>
      {(data) => <ImportForm {...data} />}
    </TournamentGate>
  );
}

const styles = StyleSheet.create({ sheetText: { maxHeight: 160 } });
