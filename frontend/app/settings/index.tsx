export { SettingsScreen as default } from '../../components/moderation/settings/SettingsScreen';
