export { LicensesScreen as default } from '../../components/moderation/settings/LicensesScreen';
