export { BoutFormScreen as default } from '../../../../../components/tournaments/operator/BoutFormScreen';
