export { NotificationSettingsScreen as default } from '../../components/moderation/settings/NotificationSettingsScreen';
