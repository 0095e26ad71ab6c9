.layout {
  display: flex;
  min-height: 100dvh;
  background: var(--color-surface);
}

.hero {
  display: flex;
  flex: 0 0 min(46%, 820px);
  flex-direction: column;
  justify-content: space-between;
  background: var(--color-surface-inverse);
  color: var(--color-text-inverse);

  @media (width < 860px) {
    display: none;
  }
}

.heroText {
  max-width: 720px;
  padding: 40px 56px 0;
}

.headline {
  margin: 9dvh 0 12px;
  font-size: clamp(30px, 2.7vw, 46px);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
  white-space: pre-line;
}

.tagline {
  margin: 0;
  color: var(--color-text-inverse-muted);
  font-size: 16px;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 32px 32px 72px;
}

.languages {
  align-self: flex-end;
}

.form {
  width: min(100%, 380px);
  margin: auto;
}
