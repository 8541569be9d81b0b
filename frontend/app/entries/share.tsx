export { ShareScreen as default } from '../../components/training/share/ShareScreen';
