export { BracketFormScreen as default } from '../../../../../components/tournaments/operator/BracketFormScreen';
