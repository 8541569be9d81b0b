export { RoutinesScreen as default } from '../../components/training/routines/RoutinesScreen';
