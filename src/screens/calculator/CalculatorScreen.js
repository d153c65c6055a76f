import { memo } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { NdStack } from '../../components/exposure/NdStack';
import { Row } from '../../components/Row';
import { describeSetup } from '../../contexts/locale/describe';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { useReading } from '../../contexts/session/useReading';
import { ROUTES } from '../routes';
import { AlarmLimits } from '../shared/AlertsBanner';
import { FilmSection } from '../shared/FilmSection';
import { PlanLink } from '../shared/PlanLink';
import { SessionMeteredField } from '../shared/SessionMeteredField';
import { ShotFooter } from '../shared/ShotFooter';
import { TabScreen } from '../shared/TabScreen';
import { WorkingSection } from '../shared/WorkingSection';
import { BellowsSection } from './BellowsSection';

const Tools = memo(function CalculatorTools({ navigation, planItem }) {
  const { t } = useLocale();
  const open = route => () => navigation.navigate(route);
  return (
    <Row wrap>
      <Button grow icon="compare" label={t('compare.title')} onPress={open(ROUTES.compare)} />
      <Button
        grow
        icon="layers-triple-outline"
        label={t('bracket.title')}
        onPress={open(ROUTES.bracket)}
      />
      <PlanLink planItem={planItem} />
    </Row>
  );
});

export function CalculatorScreen({ navigation }) {
  const locale = useLocale();
  const { t } = locale;
  const reading = useReading();
  return (
    <TabScreen
      title={t('tab.calculator')}
      subtitle={describeSetup(locale, reading)}
      footer={<ShotFooter reading={reading} startLabel={t('calculator.start')} />}
    >
      <FilmSection number={1} film={reading.film} />
      <SessionMeteredField
        number={2}
        title={t('calculator.metered')}
        reading={reading}
        testID="metered-input"
      />
      <NdStack number={3} filters={reading.session.filters} entries={reading.filterEntries} />
      <BellowsSection number={4} bellows={reading.bellows} lens={reading.lens} />
      <WorkingSection number={5} reading={reading} />
      <Tools navigation={navigation} planItem={reading.planItem} />
      {Platform.OS === 'ios' && <AlarmLimits />}
    </TabScreen>
  );
}
