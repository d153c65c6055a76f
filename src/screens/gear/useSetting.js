import { useDispatch, useSelector } from 'react-redux';
import { changeSettings, selectSettings } from '../../redux/settings/slice';

/** Returns setting(name), the value and onChange of a control for that setting. */
export function useSetting() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return name => ({
    value: settings[name],
    onChange: value => dispatch(changeSettings({ [name]: value })),
  });
}
