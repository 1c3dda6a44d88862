@import 'tailwindcss';
@import 'uniwind';

@theme static {
  --font-sans: 'Outfit';

  --text-xs: 12px;
  --text-xs--line-height: 16px;
  --text-sm: 14px;
  --text-sm--line-height: 19px;
  --text-base: 16px;
  --text-base--line-height: 21px;
  --text-lg: 18px;
  --text-lg--line-height: 24px;
  --text-xl: 22px;
  --text-xl--line-height: 28px;
  --text-2xl: 28px;
  --text-2xl--line-height: 34px;
  --text-3xl: 34px;
  --text-3xl--line-height: 42px;
  --text-4xl: 40px;
  --text-4xl--line-height: 48px;
  --text-5xl: 54px;
  --text-5xl--line-height: 68px;

  --radius-tile: 14px;
  --radius-card: 22px;
  --radius-sheet: 28px;

  --color-category-freight: #1a9a5a;
  --color-category-fuel: #d9730d;
  --color-category-toll: #7c5ce0;
  --color-category-maintenance: #1490a8;
  --color-category-food: #d6477e;
  --color-category-lodging: #4a78e0;
  --color-category-commission: #a8870f;
  --color-category-other: #7a8494;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #eef1f6;
      --color-gradient-start: #cfdffb;
      --color-card: #ffffff;
      --color-inset: #eef1f6;
      --color-border: #dfe4ec;
      --color-foreground: #12161d;
      --color-muted: #535c6a;
      --color-accent: #1c4fd6;
      --color-on-accent: #ffffff;
      --color-accent-tint: #e3ebfd;
      --color-positive: #12703f;
      --color-positive-tint: #dfefe6;
      --color-negative: #b3261e;
      --color-negative-tint: #f8e3e2;
      --color-warning: #8a5200;
      --color-warning-tint: #fbecd2;
    }

    @variant dark {
      --color-background: #101216;
      --color-gradient-start: #14161b;
      --color-card: #1e2128;
      --color-inset: #2b2f38;
      --color-border: #2f333c;
      --color-foreground: #f0f1f4;
      --color-muted: #a0a6b1;
      --color-accent: #ffc83d;
      --color-on-accent: #16130a;
      --color-accent-tint: #342d17;
      --color-positive: #63d9a0;
      --color-positive-tint: #263a37;
      --color-negative: #ff9088;
      --color-negative-tint: #3d2c30;
      --color-warning: #ffb866;
      --color-warning-tint: #352c24;
    }
  }
}
