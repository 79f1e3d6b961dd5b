import { defineScreen } from '../../navigation/routes.ts';
import { PreviewScreen } from './preview-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface Routes {
    /** `id` is a saved report's. */
    Preview: { id: string };
  }
}

export const previewScreens = [
  defineScreen({
    name: 'Preview',
    path: 'preview/:id',
    title: '3D preview',
    component: PreviewScreen,
  }),
];
