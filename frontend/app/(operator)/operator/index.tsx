export { ConsoleHomeScreen as default } from '../../../components/moderation/console/ConsoleHomeScreen';
