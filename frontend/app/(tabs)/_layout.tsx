export { TabLayout as default } from '../../components/navigation/TabLayout';

export const unstable_settings = { anchor: 'index' };
