import NotificationLoadingScreen from '../../screens/notifications/NotificationLoadingScreen.js';
import NotificationsScreen from '../../screens/notifications/NotificationsScreen.js';
import NeedsReviewScreen from '../../screens/review/NeedsReviewScreen.js';
import ReviewEntryScreen from '../../screens/review/ReviewEntryScreen.js';

export const REVIEW_SCREENS = {
  NeedsReview: NeedsReviewScreen,
  ReviewEntry: ReviewEntryScreen,
  Notifications: NotificationsScreen,
  NotificationLoading: NotificationLoadingScreen,
};
