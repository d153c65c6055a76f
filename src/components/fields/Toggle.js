import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function Toggle({ label, value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      aside={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={value ? 'accent' : 'faint'}
          size={40}
        />
      }
      {...props}
    />
  );
}
