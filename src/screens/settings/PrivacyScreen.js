import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { InfoCard } from './InfoCard';

const QUESTIONS = [
  {
    icon: Smartphone,
    title: 'Where does my writing go?',
    paragraphs: [
      'Nowhere. Your journal, sketches, tools and progress are kept on this phone. Tarn never scans your journal, and the people who make it can’t see it.',
    ],
  },
  {
    icon: MessageCircle,
    accent: 'violet',
    title: 'What does Chat send?',
    paragraphs: [
      'Once you agree, Chat sends your last 20 chat messages through Tarn’s server to an AI provider. Your journal is never sent, and Tarn adds no name or ID.',
      'Tarn’s server keeps no messages, though like any website it sees your internet address. The AI provider has its own rules, so leave out anything that identifies you.',
    ],
  },
  {
    icon: Lock,
    accent: 'teal',
    title: 'What if someone picks up my phone?',
    paragraphs: [
      'Turn on the lock in Settings, and Tarn asks for your face, fingerprint or passcode each time you come back. Anyone who knows your phone’s passcode can still open it.',
    ],
  },
  {
    icon: EyeOff,
    accent: 'green',
    title: 'Can people see it by accident?',
    paragraphs: [
      'Tarn hides its screen when you switch apps, and on Android it blocks screenshots too. The daily reminder never shows anything you wrote.',
    ],
  },
  {
    icon: Archive,
    accent: 'orange',
    title: 'What if I lose or change my phone?',
    paragraphs: [
      'Tarn stays out of your phone’s cloud backup, so make a backup in Settings and keep it somewhere else. It’s encrypted, and only your recovery code opens it.',
    ],
  },
  {
    icon: Share,
    accent: 'pink',
    title: 'Are exports private?',
    paragraphs: [
      'No. A readable copy of your journal, or a sketch saved to Photos, can be opened by anyone who has it.',
    ],
  },
  {
    icon: Trash,
    accent: 'danger',
    title: 'How do I remove everything?',
    paragraphs: [
      'Choose “Delete all my data” in Settings. Backups and exports stay where you put them, so delete those yourself.',
    ],
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Your privacy">
      <ScrollBody>
        <EmptyState
          isCompact
          illustration="privacy"
          title="Your words stay with you"
          message="No account, no adverts and no tracking."
        />
        {QUESTIONS.map((question) => (
          <InfoCard key={question.title} {...question} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
