export { MyScreen as default } from '../../components/profile/MyScreen';
