import { addDays, toIndiaDate, toUtcTime } from '@pheri/domain/common/indiaDate.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { openTab } from './userActions.js';

export function getPastDate(dayCount) {
  return addDays(toIndiaDate(new Date()), -dayCount);
}

/** Assigns the staff user a day book `dayCount` days ago, and returns the fields of an entry in it. */
export async function addPastDayBook({ admin, staff, items }, dayCount) {
  const date = getPastDate(dayCount);
  const dayBook = await admin.applyItem(items.buildDayBook({ date, employeeId: staff.user.id }));
  return { dayBookId: dayBook.id, createdAt: toUtcTime(date, '12:00') };
}

export async function chooseChip(name) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function openReport(chipName) {
  await openTab('Reports');
  await chooseChip(chipName);
}
