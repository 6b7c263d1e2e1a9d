import { WallScreen } from '../../components/wall/WallScreen';

export const wall = {
  tabs: [{ name: 'Wall', title: 'Wall', icon: 'image', component: WallScreen }],
  screens: [],
  overlays: [],
};
