body {
  margin: 0;
  background: #08090a;
  color: #f5f7f6;
  font:
    13px Roboto,
    sans-serif;
}

.shell {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100vh;
}

.frame {
  position: relative;
  flex: none;
  overflow: hidden;
  width: 390px;
  height: min(844px, 100vh - 24px);
  border: 1px solid #2c3134;
  border-radius: 44px;
  background: #131617;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
  .status-bar {
    position: absolute;
    top: 18px;
    left: 40px;
    font-size: 15px;
    font-weight: 500;
  }
}

.panel {
  overflow-y: auto;
  width: 310px;
  height: min(844px, 100vh - 24px);
  scrollbar-width: thin;

  h1 {
    margin: 4px 4px 10px;
    font-size: 17px;
  }
  h2 {
    margin: 0;
    color: #98a1a6;
    font-size: 11px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  section {
    display: grid;
    gap: 9px;
    margin-bottom: 10px;
    padding: 14px;
    border-radius: 18px;
    background: #1c2022;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  p,
  pre {
    margin: 0;
    color: #c2c9cc;
    overflow-wrap: anywhere;
  }
  a,
  output {
    color: #8fd6a0;
    overflow-wrap: anywhere;
  }
  button,
  input,
  select {
    min-width: 0;
    padding: 7px 10px;
    border: 0;
    border-radius: 10px;
    background: #30363a;
    color: inherit;
    font: inherit;
    accent-color: #8fd6a0;
  }
  button {
    cursor: pointer;
  }
  .buttons {
    display: grid;
    grid-auto-flow: column;
    gap: 6px;
  }
  .notification {
    display: grid;
    text-align: left;
  }
}
