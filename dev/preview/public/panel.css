.panel {
  box-sizing: border-box;
  height: 100%;
  padding: 20px 16px;
  overflow-y: auto;
  background: #f6f4fd;
}

.panel h1 {
  margin: 0 4px;
  font:
    20px Outfit-SemiBold,
    sans-serif;
}

.panel > p {
  margin: 2px 4px 0;
  color: #5c5980;
}

.panel-drawer {
  position: fixed;
  z-index: 10000;
  inset: 0 0 0 auto;
  width: min(340px, 100%);
  box-shadow: 0 0 40px rgb(7 6 26 / 40%);
}

/* It fits within the top safe-area inset, where the app has no controls. */
.panel-handle {
  position: fixed;
  z-index: 10001;
  top: 0;
  right: 24px;
  height: 20px;
  padding: 0 12px;
  border: 0;
  border-radius: 0 0 10px 10px;
  background: #4b3fc4;
  color: #fff;
  font:
    12px Outfit-Medium,
    sans-serif;
  cursor: pointer;
}

.panel-section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}

.panel-section h2 {
  width: 100%;
  margin: 0;
  color: #4b3fc4;
  font:
    14px Outfit-SemiBold,
    sans-serif;
}

.panel-section ol {
  margin: 0;
  padding-inline-start: 18px;
}

.panel-section p {
  width: 100%;
  margin: 0;
  color: #5c5980;
  overflow-wrap: anywhere;
}

.panel-button,
.panel-field select,
.panel-field ::file-selector-button {
  min-height: 34px;
  padding: 0 14px;
  border: 0;
  border-radius: 17px;
  background: #eae6fa;
  color: #191738;
  font:
    14px Outfit-Medium,
    sans-serif;
  cursor: pointer;
}

.panel-button:hover {
  background: #dad6ee;
}

.panel-button:active {
  background: #c3bcff;
}

.panel-button:disabled {
  opacity: 0.5;
  pointer-events: none;
}

.panel-field {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 34px;
}

.panel-field label {
  flex: 1;
}

.panel-field select,
.panel-field [type='file'] {
  width: 50%;
  font-family: inherit;
}

/* The border insets the browser's arrow, which ignores padding. */
.panel-field select {
  padding-inline-end: 0;
  border-inline-end: 10px solid transparent;
  text-overflow: ellipsis;
}

/* At full width the button hides the browser's "No file chosen" text. */
.panel-field ::file-selector-button {
  width: 100%;
}

.panel-field [type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: #4b3fc4;
}
