import { LinearGradient } from 'expo-linear-gradient';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 0 };

export function HorizontalGradient(props) {
  return <LinearGradient start={START} end={END} {...props} />;
}
