/* A button laid out as a View. Any style given to it outweighs this. */
button {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

button:disabled {
  cursor: default;
}

button:enabled:active {
  opacity: 0.6;
}
