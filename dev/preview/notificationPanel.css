.notification-panel {
  position: fixed;
  top: max(16px, 50vh - 422px);
  bottom: 16px;
  left: calc(50vw + 220px);
  display: grid;
  align-content: start;
  gap: 8px;
  width: 240px;
  overflow-y: auto;
  color: #16241c;
  font: 14px 'Segoe UI';

  h2 {
    margin: 16px 0 0;
    font: 21px Georgia;
  }

  label {
    display: grid;
    gap: 4px;
  }

  button,
  input,
  select {
    padding: 10px 12px;
    border: 1px solid #7c8577;
    border-radius: 12px;
    background: #fffcf5;
    font: inherit;
    text-align: left;
  }
}
