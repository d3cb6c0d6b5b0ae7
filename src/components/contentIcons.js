import Anchor from 'lucide-react-native/icons/anchor';
import Bandage from 'lucide-react-native/icons/bandage';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Hand from 'lucide-react-native/icons/hand';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lamp from 'lucide-react-native/icons/lamp';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Radio from 'lucide-react-native/icons/radio';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Telescope from 'lucide-react-native/icons/telescope';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';

/** Maps the `icon` field of bundled content to its Lucide component. */
export const CONTENT_ICONS = {
  anchor: Anchor,
  bandage: Bandage,
  'biceps-flexed': BicepsFlexed,
  'case-upper': CaseUpper,
  'check-check': CheckCheck,
  'cloud-rain': CloudRain,
  coffee: Coffee,
  compass: Compass,
  'door-open': DoorOpen,
  droplets: Droplets,
  flame: Flame,
  footprints: Footprints,
  gem: Gem,
  hand: Hand,
  'hand-helping': HandHelping,
  'heart-handshake': HeartHandshake,
  lamp: Lamp,
  'list-checks': ListChecks,
  'list-todo': ListTodo,
  luggage: Luggage,
  mail: Mail,
  'mail-x': MailX,
  'map-pin': MapPin,
  'message-circle': MessageCircle,
  'messages-square': MessagesSquare,
  moon: Moon,
  music: Music,
  'notebook-pen': NotebookPen,
  radio: Radio,
  sailboat: Sailboat,
  scale: Scale,
  send: Send,
  shield: Shield,
  shuffle: Shuffle,
  sofa: Sofa,
  sparkles: Sparkles,
  sprout: Sprout,
  sun: Sun,
  sunrise: Sunrise,
  telescope: Telescope,
  timer: Timer,
  users: Users,
  wind: Wind,
};
