export { LogScreen as default } from '../../components/training/log/LogScreen';
