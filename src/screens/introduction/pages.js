import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Wind from 'lucide-react-native/icons/wind';

/** `topic` selects a page's landscape; without it the page shows Home's. `rows` are `GroupRow` props. */
export const PAGES = [
  {
    title: 'Welcome to Tarn',
    subtitle: 'A quiet place for whatever’s on your mind. It’s free, and there’s no account.',
    rows: [
      {
        icon: NotebookPen,
        accent: 'blue',
        label: 'Write it down',
        caption: 'Follow a prompt or start with a blank page',
      },
      {
        icon: Wind,
        accent: 'teal',
        label: 'Slow your breathing',
        caption: 'A minute is enough to begin',
      },
      {
        icon: Lightbulb,
        accent: 'orange',
        label: 'Learn what helps',
        caption: 'Short skills and tools for hard days',
      },
    ],
  },
  {
    topic: 'trauma',
    title: 'Your words stay with you',
    subtitle: 'Say it how it really is. We can’t read your journal.',
    rows: [
      {
        icon: Smartphone,
        accent: 'green',
        label: 'Kept on this phone',
        caption: 'Entries and sketches aren’t sent to us',
      },
      {
        icon: Lock,
        accent: 'blue',
        label: 'Lock it if you like',
        caption: 'With your face, fingerprint or passcode',
      },
      {
        icon: MessageCircle,
        accent: 'violet',
        label: 'Only Chat uses the internet',
        caption: 'And it asks you first',
      },
    ],
  },
  {
    topic: 'fear',
    title: 'Tarn isn’t therapy',
    subtitle: 'It can keep you company, but it can’t replace a doctor or counsellor.',
    rows: [
      {
        icon: LifeBuoy,
        accent: 'orange',
        label: 'If things feel urgent',
        caption: 'The lifebuoy at the top of every screen finds you a person to talk to',
      },
      {
        icon: HeartHandshake,
        accent: 'pink',
        label: 'If it keeps feeling heavy',
        caption: 'Tell a doctor or someone you trust',
      },
      {
        icon: Sprout,
        accent: 'green',
        label: 'Go at your own pace',
        caption: 'No streaks, and nothing to catch up on',
      },
    ],
  },
];
