import moment from 'moment';

/**
 * @param {{firstDay: string}} week
 * @returns {string} For example "3 Jan".
 */
export function formatWeekStart(week) {
  return moment.utc(week.firstDay).format('D MMM');
}

/**
 * @param {{firstDay: string}} week
 * @returns {string} For example "Week of 3 Jan".
 */
export function formatWeek(week) {
  return `Week of ${formatWeekStart(week)}`;
}
