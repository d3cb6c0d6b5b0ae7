import Brain from 'lucide-react-native/icons/brain';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';

import { Hero } from '../../components/Hero';
import { Landscape } from '../../components/illustrations/Landscape';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { getTimeOfDay } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { InfoCard } from './InfoCard';

const LIMITS = {
  icon: Info,
  title: 'What Tarn is, and isn’t',
  paragraphs: [
    'Tarn is a free place to write, breathe and practise skills for hard moments. It isn’t therapy, and it can’t diagnose or treat anything.',
    'Its skills, tools and prompts were written by an AI model and have not been reviewed by a clinician. If something doesn’t feel right for you, leave it, and talk to someone you trust.',
  ],
};

const APPROACHES = [
  {
    icon: Brain,
    title: 'Cognitive behavioural therapy (CBT)',
    paragraphs: [
      'Thoughts, feelings and actions pull on each other. CBT helps you notice a thought, check it against the facts and try a small change.',
    ],
  },
  {
    icon: Scale,
    accent: 'pink',
    title: 'Dialectical behaviour therapy (DBT)',
    paragraphs: [
      'You can accept yourself and still want things to change. DBT has skills for riding out strong feelings and asking for what you need.',
    ],
  },
  {
    icon: Compass,
    accent: 'orange',
    title: 'Acceptance and commitment therapy (ACT)',
    paragraphs: [
      'Hard feelings don’t have to go before you act. ACT is about making room for them while you move towards what matters to you.',
    ],
  },
  {
    icon: Wind,
    accent: 'teal',
    title: 'Mindfulness',
    paragraphs: [
      'Paying attention to this moment without judging it. Your mind will wander, and coming back is the practice.',
    ],
  },
  {
    icon: Sprout,
    accent: 'green',
    title: 'Other approaches',
    paragraphs: [
      'Tarn also borrows from self-compassion, grounding, gratitude and expressive writing.',
    ],
  },
];

const CREDITS = {
  icon: Heart,
  accent: 'violet',
  title: 'Fonts and icons',
  paragraphs: [
    'Plus Jakarta Sans by Tokotype and Literata by TypeTogether, under the SIL Open Font Licence 1.1.',
    'Icons by the Lucide contributors, under the ISC Licence.',
  ],
};

export function AboutScreen() {
  const timeOfDay = useNow(getTimeOfDay);
  return (
    <Screen>
      <ScrollBody>
        <Hero
          title="About Tarn"
          subtitle="A small mountain lake"
          landscape={<Landscape timeOfDay={timeOfDay} />}
        />
        <InfoCard {...LIMITS} />
        <SectionHeading title="Where the ideas come from" />
        {APPROACHES.map((approach) => (
          <InfoCard key={approach.title} {...approach} />
        ))}
        <SectionHeading title="With thanks" />
        <InfoCard {...CREDITS} />
      </ScrollBody>
    </Screen>
  );
}
