import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '../../components/Notice';

/** Shows `message` and announces it, since iOS has no live regions. Renders nothing without one. */
export function ProblemNotice({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Notice icon={TriangleAlert} accent="danger" message={message} /> : null;
}
