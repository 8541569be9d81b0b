export { RoutineBuilderScreen as default } from '../../components/training/routines/RoutineBuilderScreen';
