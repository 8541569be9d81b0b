export { ResultEditScreen as default } from '../../components/profile/ResultEditScreen';
