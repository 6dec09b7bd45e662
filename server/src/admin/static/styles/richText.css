.rich-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 24rem;
}
