import { memo } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Row';
import { Text } from './Text';

const ICONS = { faint: 'information-outline', caution: 'alert-outline', fault: 'alert-circle' };

/** A remark, a warning or a fault. Its icon tells which, also in red mode. */
export const Note = memo(function IconNote({ tone = 'faint', text, inBar, ...props }) {
  return (
    <Row align="top" role={tone === 'fault' ? 'alert' : undefined} {...props}>
      <Icon name={ICONS[tone]} tone={tone} size={18} />
      <Column>
        <Text variant="small" tone={tone} inBar={inBar}>
          {text}
        </Text>
      </Column>
    </Row>
  );
});
