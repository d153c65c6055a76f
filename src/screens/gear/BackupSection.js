import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Fault } from '../../components/fields/FieldFrame';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { exportBackup, importBackup } from '../../redux/backup/commands';

function Outcome({ outcome }) {
  const { t, format } = useLocale();
  if (outcome.error) return <Fault fault={{ ...outcome, scope: 'backupError' }} />;
  if (outcome.cancelled) return null;
  const { added, updated } = outcome;
  const text =
    added === undefined
      ? t(outcome.isPending ? 'backup.working' : 'backup.exported')
      : t('backup.imported', { added: format.number(added), updated: format.number(updated) });
  return <Note text={text} aria-live="polite" testID="backup-outcome" />;
}

export function BackupSection({ number }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);
  const isBusy = outcome?.isPending;
  const run = command => async () => {
    setOutcome({ isPending: true });
    setOutcome(await dispatch(command()));
  };
  return (
    <Section number={number} title={t('backup.title')}>
      <Text variant="small" tone="faint">
        {t('backup.privacy')}
      </Text>
      {outcome && <Outcome outcome={outcome} />}
      <Row wrap>
        <Button
          grow
          icon="export-variant"
          label={t('backup.export')}
          disabled={isBusy}
          onPress={run(exportBackup)}
          testID="backup-export"
        />
        <Button
          grow
          icon="import"
          label={t('backup.import')}
          disabled={isBusy}
          onPress={run(importBackup)}
          testID="backup-import"
        />
      </Row>
    </Section>
  );
}
