export { ImportScreen as default } from '../../../../../components/tournaments/operator/ImportScreen';
