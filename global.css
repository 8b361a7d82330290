@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';

@source './src';
@source './dev/panel';

@theme {
  --font-normal: 'Inter-Regular';
  --font-medium: 'Inter-Medium';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';

  --text-xs: 12px;
  --text-xs--line-height: 1.3;
  --text-sm: 14px;
  --text-sm--line-height: 1.35;
  --text-base: 16px;
  --text-base--line-height: 1.35;
  --text-lg: 20px;
  --text-lg--line-height: 1.25;
  --text-xl: 20px;
  --text-xl--line-height: 1.25;
  --text-2xl: 22px;
  --text-2xl--line-height: 1.25;
  --text-3xl: 28px;
  --text-3xl--line-height: 1.2;
  --text-4xl: 40px;
  --text-4xl--line-height: 1.2;
}

@layer theme {
  :root {
    @variant light {
      --background: #f5f5f5;
      --surface: #ffffff;
      --default: #efeff0;
      --segment: #ffffff;
      --foreground: #18181b;
      --muted: #5f5f68;
      --separator: #dedee0;
      --switch-off: #8a8a93;
      --backdrop: #00000066;
      --accent: #0560c4;
      --accent-foreground: #ffffff;
      --success: #0f7038;
      --warning: #935200;
      --warning-fill: #db7100;
      --danger: #be2129;
      --dialysis: #076e74;
      --vitals: #b81f5b;
      --labs: #6d3fd1;
      --meds: #4450c9;
      --surface-shadow: 0 0 #0000;
    }

    @variant dark {
      --background: #060607;
      --surface: #18181b;
      --default: #27272a;
      --segment: #46464c;
      --foreground: #fcfcfc;
      --muted: #a6a6b0;
      --separator: #2e2e33;
      --switch-off: #6b6b75;
      --backdrop: #000000a6;
      --accent: #4da6ff;
      --accent-foreground: #04101f;
      --success: #45d483;
      --warning: #f7b750;
      --warning-fill: #f7b750;
      --danger: #ff8080;
      --dialysis: #3ccfcf;
      --vitals: #ff85b1;
      --labs: #b79cff;
      --meds: #9aa6ff;
      --surface-shadow: 0 0 #0000;
    }
  }
}

@theme inline static {
  --color-inset: var(--default);
  --color-switch-off: var(--switch-off);
  --color-warning-fill: var(--warning-fill);
  --color-dialysis: var(--dialysis);
  --color-vitals: var(--vitals);
  --color-labs: var(--labs);
  --color-meds: var(--meds);

  /* The app icon's colors. */
  --color-brand: #0560c4;
  --color-on-brand: #ffffff;

  /* Bag colors printed on peritoneal dialysis solutions. */
  --color-bag-yellow: #f2c200;
  --color-bag-green: #2eb35c;
  --color-bag-red: #e5484d;
  --color-bag-purple: #9b5de5;
}
