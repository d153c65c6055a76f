import { memo } from 'react';
import { Button, IconButton } from '../../components/Button';
import { CopyTableButton } from '../../components/curve/CopyTableButton';
import { Fault } from '../../components/fields/FieldFrame';
import { DurationField } from '../../components/fields/NumberField';
import { Column, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { TARGET } from '../../contexts/theme/metrics';
import { blankRow, COLUMNS } from '../../redux/films/draft/rows';
import { defaultTableThreshold, MAX_ROWS } from '../../redux/photography';

const ABOVE_THE_CELLS = { paddingRight: TARGET + 8 };

const TableRow = memo(function EditableRow({ row, cells, position, editRows }) {
  const { t } = useLocale();
  const type = (column, text) =>
    editRows(rows => rows.map(old => (old.key === row.key ? { ...old, [column]: { text } } : old)));
  return (
    <Row align="top">
      {COLUMNS.map(column => (
        <Column key={column}>
          <DurationField
            label={t(`rows.${column}Of`, { position })}
            hideLabel
            hint=" "
            value={row[column].text}
            entry={cells[column]}
            onChangeText={text => type(column, text)}
            testID={`row-${position}-${column}`}
          />
        </Column>
      ))}
      <IconButton
        icon="close"
        tone="faint"
        label={t('rows.remove', { position })}
        onPress={() => editRows(rows => rows.filter(({ key }) => key !== row.key))}
      />
    </Row>
  );
});

export const RowsSection = memo(function Rows({ number, table, read, edit }) {
  const { t, format } = useLocale();
  return (
    <Section number={number} title={t('rows.title')}>
      <Row style={ABOVE_THE_CELLS} aria-hidden>
        {COLUMNS.map(column => (
          <Column key={column}>
            <Text variant="small" tone="faint">
              {t(`working.${column}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {table.rows.map((row, at) => (
        <TableRow
          key={row.key}
          row={row}
          cells={read.cells[at]}
          position={at + 1}
          editRows={edit.rows}
        />
      ))}
      <Fault fault={read.entries.rows.fault} />
      <Row wrap>
        <Button
          grow
          icon="plus"
          label={t('rows.add')}
          disabled={table.rows.length >= MAX_ROWS}
          onPress={() => edit.rows(rows => [...rows, blankRow()])}
        />
        <CopyTableButton rows={read.lut} />
      </Row>
      {read.needsThreshold && (
        <DurationField
          label={t('power.threshold')}
          hint={t('rows.thresholdHint')}
          placeholder={format.exactDuration(defaultTableThreshold(read.lut[0]))}
          value={table.threshold}
          entry={read.entries.threshold}
          onChangeText={threshold => edit.table({ threshold })}
          testID="table-threshold"
        />
      )}
    </Section>
  );
});
