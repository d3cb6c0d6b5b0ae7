import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { DateTimeDialog } from '../../components/DateTimeDialog';
import { Notice } from '../../components/Notice';
import { preventLineBreaks } from '../../components/preventLineBreaks';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { formatTime } from '../../domain/dates';
import {
  DEFAULT_REMINDER_TIME,
  formatReminderTime,
  getReminderDate,
} from '../../domain/reminderTime';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { LinkRow } from './LinkRow';
import { SwitchRow } from './SwitchRow';

export function ReminderGroup() {
  const { links, locale } = useServices();
  const { reminder } = useStores();
  const [reminderTime] = useSetting('reminderTime');
  const problem = useStore(reminder, (state) => state.problem);
  const isAppActive = useIsAppActive();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const reminderDate = getReminderDate(reminderTime ?? DEFAULT_REMINDER_TIME);

  useEffect(() => {
    if (isAppActive) reminder.refreshPermission();
  }, [isAppActive, reminder]);

  function changeTime(date) {
    setIsPickingTime(false);
    reminder.setTime(formatReminderTime(date));
  }

  return (
    <>
      <SectionHeading title="Reminder" />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          accent="orange"
          label="Daily reminder"
          caption="A gentle nudge to write"
          value={reminderTime !== null}
          onValueChange={(isOn) => reminder.setTime(isOn ? DEFAULT_REMINDER_TIME : null)}
        />
        {reminderTime !== null && (
          <LinkRow
            icon={Clock}
            accent="orange"
            label="Time"
            caption={`Every day at ${preventLineBreaks(formatTime(reminderDate, locale.uses24HourClock()))}`}
            onPress={() => setIsPickingTime(true)}
          />
        )}
      </RowGroup>
      {problem === 'permissionDenied' && (
        <Notice
          icon={BellOff}
          accent="orange"
          message="Notifications are off for Tarn, so it can’t remind you. You can allow them in your phone’s settings."
          actions={[{ label: 'Open phone settings', onPress: () => links.openSystemSettings() }]}
        />
      )}
      {problem === 'failed' && (
        <Notice
          icon={BellOff}
          accent="danger"
          message="Your phone couldn’t change the reminder. Please try again."
        />
      )}
      {isPickingTime && (
        <DateTimeDialog
          title="Remind me at"
          mode="time"
          value={reminderDate}
          onConfirm={changeTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
