import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ROUTES } from '../routes';

export function TabScreen(props) {
  const navigation = useNavigation();
  const openGear = useCallback(() => navigation.navigate(ROUTES.gear), [navigation]);
  return <Screen onGear={openGear} {...props} />;
}
