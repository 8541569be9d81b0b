export { GymsScreen as default } from '../../components/gyms/directory/GymsScreen';
