// Stands in for FlashList's measuring: a window 600 high, and rows of 150.
const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: box(600),
  measureFirstChildLayout: box(0),
  measureItemLayout: box(150),
}
