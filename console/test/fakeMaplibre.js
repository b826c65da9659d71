// jsdom has no WebGL. This fake loads at once, and attaches markers to the map's container.

class Evented {
  #target = new EventTarget();

  on(type, listener) {
    const handleEvent = (event) => listener(event.detail);
    this.#target.addEventListener(type, handleEvent);
    return { unsubscribe: () => this.#target.removeEventListener(type, handleEvent) };
  }

  fire(type, detail) {
    this.#target.dispatchEvent(new CustomEvent(type, { detail }));
  }
}

const PIXELS_PER_DEGREE = 10_000;
let currentMap;

class Map extends Evented {
  constructor({ container }) {
    super();
    this.container = container;
    currentMap = this;
    queueMicrotask(() => this.fire('load'));
  }

  project([lng, lat]) {
    return { x: lng * PIXELS_PER_DEGREE, y: -lat * PIXELS_PER_DEGREE };
  }

  getContainer() {
    return this.container;
  }

  getSource() {
    return { setData() {} };
  }

  removeLayer() {
    if (this.isRemoved) throw new Error('removeLayer was called after remove');
    return this;
  }

  remove() {
    this.isRemoved = true;
  }

  removeSource() {}
  addLayer() {}
  addControl() {}
  fitBounds() {}
}

class Marker extends Evented {
  constructor({ element }) {
    super();
    this.getElement = () => element;
  }

  addTo(map) {
    map.container.append(this.getElement());
    return this;
  }

  setDraggable() {
    return this;
  }

  setLngLat() {}

  remove() {
    this.getElement().remove();
  }
}

export function clickMap(lngLat) {
  currentMap.fire('click', { lngLat, originalEvent: { target: currentMap.container } });
}

export default { Map, Marker, NavigationControl: class {}, setWorkerUrl() {} };
