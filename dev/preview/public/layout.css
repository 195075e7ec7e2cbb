html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #dad7e6;
  color: #191738;
  font:
    14px/1.35 Outfit-Regular,
    sans-serif;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

#root:empty::after {
  content: 'Bundling Jump Wake. The first time takes a while.';
  margin: auto;
  padding: 48px;
  /* Metro serves the fonts, and is slow to do so while it bundles. */
  font-family: sans-serif;
  text-align: center;
}

b {
  font-family: Outfit-SemiBold, sans-serif;
  font-weight: normal;
}

#settings-hint {
  max-width: 240px;
  padding: 4px 20px 20px;
  border: 0;
  border-radius: 16px;
  color: inherit;
  font-size: 16px;
}

#settings-hint::backdrop {
  background: rgb(7 6 26 / 60%);
}

/* A page cannot set env(safe-area-inset-*), so these rules pad the element from which
   react-native-safe-area-context reads them: an iPhone SE, or an iPhone 14 when tall. */
body > [style*='safe-area-inset'] {
  padding: 20px 0 0 !important;
}

@media (min-height: 700px) {
  body > [style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }
}

.desktop-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 28px;
  --phone-height: min(844px, 100vh - 40px);
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: var(--phone-height);
  overflow: hidden;
  border: 10px solid #07061a;
  border-radius: 54px;
  background: #07061a;
  box-shadow: 0 24px 60px rgb(25 23 56 / 30%);
}

.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The notch. */
.phone-frame::before {
  content: '';
  position: absolute;
  top: -1px;
  left: calc(50% - 70px);
  width: 140px;
  height: 21px;
  border-radius: 0 0 16px 16px;
  background: #07061a;
}

#panel-container {
  flex: 0 1 380px;
  height: calc(var(--phone-height) + 20px);
  overflow: hidden;
  border-radius: 24px;
  background: #f6f4fd;
}
