export { ExportScreen as default } from '../../components/moderation/settings/ExportScreen';
