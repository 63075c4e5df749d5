.control-panel button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--primary);
  cursor: pointer;
}

.control-panel button:is(:active, :disabled) {
  opacity: 0.5;
}

.button-list {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.scenario-steps span {
  display: inline-block;
  width: 18px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.control-row [type='range'] {
  flex: 0 1 190px;
  min-width: 0;
  margin-left: auto;
  accent-color: var(--primary);
}

.slider-value {
  width: 42px;
  color: var(--secondary-text);
  text-align: right;
}

.control-row [type='number'] {
  flex: 1;
  width: 0;
  padding: 7px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

.control-row [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--surface) 9px, transparent 10px) left / 24px no-repeat
    var(--border);
  appearance: none;
  cursor: pointer;
}

.control-row [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--tint);
}

.segments label {
  position: relative;
  padding: 5px 11px;
  border-radius: 8px;
  white-space: nowrap;
}

.segments label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  appearance: none;
  cursor: pointer;
}
