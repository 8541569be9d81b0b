export { SuspensionsScreen as default } from '../../../components/moderation/console/SuspensionsScreen';
