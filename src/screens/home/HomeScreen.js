import Settings from 'lucide-react-native/icons/settings';

import { Hero } from '../../components/Hero';
import { IconButton } from '../../components/IconButton';
import { Landscape } from '../../components/illustrations/Landscape';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatLongDay, getTimeOfDay } from '../../domain/dates';
import { useNow, useToday } from '../../hooks/useNow';
import { ROUTES } from '../../navigation/routes';
import { BackpackSection } from './BackpackSection';
import { DailyPromptCard } from './DailyPromptCard';
import { Shortcuts } from './Shortcuts';
import { XpeditionSection } from './XpeditionSection';

const GREETINGS = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

export function HomeScreen({ navigation }) {
  const timeOfDay = useNow(getTimeOfDay);
  const today = useToday();
  const settingsButton = (
    <IconButton
      icon={Settings}
      label="Settings"
      variant="header"
      onPress={() => navigation.navigate(ROUTES.settings)}
    />
  );
  return (
    <Screen isTab actions={settingsButton}>
      <ScrollBody isAboveBar>
        <Hero
          title={GREETINGS[timeOfDay]}
          subtitle={formatLongDay(today, today)}
          landscape={<Landscape timeOfDay={timeOfDay} height={130} />}
        />
        <DailyPromptCard today={today} />
        <Shortcuts />
        <XpeditionSection />
        <BackpackSection />
      </ScrollBody>
    </Screen>
  );
}
