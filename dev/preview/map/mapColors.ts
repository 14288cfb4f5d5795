export const mapColors = {
  water: '#081A30',
  land: '#141E30',
  park: '#133030',
  border: '#41516B',
  street: '#202D44',
  road: '#2A3950',
};
