export { DeleteAccountScreen as default } from '../../components/moderation/settings/DeleteAccountScreen';
