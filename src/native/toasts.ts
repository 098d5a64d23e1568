// For iOS, where burnt needs Expo and so must not even be imported. Android has toasts.android.ts.
export { inAppToasts as phoneToasts } from '../ui/inAppToasts';
