import { createComponents, createConfig, createStyle } from '@gluestack-ui/themed';

import { WHITE } from './brandColors';
import { fontFamilies, radii, spacing } from './tokens';

const components = createComponents({
  Box: createStyle({
    variants: {
      variant: {
        card: { padding: '$lg', borderRadius: '$card', borderWidth: 1 },
        dialog: { padding: '$xl', borderRadius: '$sheet' },
      },
    },
  }),
  Spinner: createStyle({ variants: {} }),
  Switch: createStyle({
    variants: {},
    props: { activeThumbColor: WHITE },
    ':disabled': { opacity: 0.45 },
  }),
});

/** Colours are passed as props instead: gluestack ignores token changes after mount. */
export const gluestackConfig = {
  ...createConfig({ aliases: {}, tokens: { space: spacing, radii, fonts: fontFamilies } } as const),
  components,
};

type Components = typeof components;

declare module '@gluestack-style/react' {
  interface ICustomComponents {
    Box: Components['Box'];
    Spinner: Components['Spinner'];
    Switch: Components['Switch'];
  }
}
