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
import { useHandler } from '../../contexts/useHandler';
import { blankRow, COLUMNS } from '../../redux/films/draft/rows';
import { defaultTableThreshold, MAX_ROWS } from '../../redux/photography';
import { Pager, usePage } from './Pager';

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
  const page = usePage(table.rows.length);
  const unseenFaultAt = read.cells.findIndex(
    ({ metered, corrected }, at) =>
      (metered.fault || corrected.fault) && (at < page.from || at >= page.to),
  );

  const addRow = useHandler(() => {
    edit.rows(rows => [...rows, blankRow()]);
    page.show(table.rows.length);
  });

  return (
    <Section number={number} title={t('rows.title')}>
      <Pager page={page} />
      <Row style={ABOVE_THE_CELLS} aria-hidden>
        {COLUMNS.map(column => (
          <Column key={column}>
            <Text variant="small" tone="faint">
              {t(`working.${column}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {table.rows.slice(page.from, page.to).map((row, at) => (
        <TableRow
          key={row.key}
          row={row}
          cells={read.cells[page.from + at]}
          position={page.from + at + 1}
          editRows={edit.rows}
        />
      ))}
      {unseenFaultAt >= 0 && (
        <Button
          kind="danger"
          icon="alert-circle"
          label={t('rows.showFault', { position: unseenFaultAt + 1 })}
          onPress={() => page.show(unseenFaultAt)}
        />
      )}
      <Fault fault={read.entries.rows.fault} />
      <Row wrap>
        <Button
          grow
          icon="plus"
          label={t('rows.add')}
          disabled={table.rows.length >= MAX_ROWS}
          onPress={addRow}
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
