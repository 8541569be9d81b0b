export { TimerScreen as default } from '../components/training/timer/TimerScreen';
