/* The location page */

.page-heading {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  align-items: center;
  padding-block: var(--gap);
}

.page-heading h1 {
  flex: 100 1 16rem;
}

.search {
  display: flex;
  flex: 1 1 26rem;
  gap: 0.5rem;
}

.search input {
  flex: 1;
  width: 0;
  padding-inline: 0.875rem;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  appearance: none;
}

.search input::placeholder {
  color: var(--outline);
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: var(--gap);
}

.card {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  text-decoration: none;
}

.card:is(:hover, :active) {
  border-color: var(--outline);
  box-shadow: 0 6px 20px rgb(0 0 0 / 12%);
}

.card-photo {
  position: relative;
  background: var(--border);
}

.card-photo img {
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

.card-photo .badge {
  position: absolute;
  top: 0.75rem;
  left: 0.75rem;
}

.photo-count {
  position: absolute;
  right: 0.75rem;
  bottom: 0.75rem;
  padding: 0.125rem 0.5rem;
  border-radius: 6px;
  background: rgb(17 24 39 / 80%);
  color: #fff;
  font-size: 0.75rem;
}

.card-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.25rem;
  padding: 1rem;
  font-size: 0.875rem;
}

.card-body h2 {
  font-size: 1rem;
}

.card-price {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
  align-items: baseline;
  justify-content: space-between;
  margin-top: auto;
  padding-top: 0.25rem;
}

.card-price strong {
  font-size: 1.375rem;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  justify-content: center;
  margin-top: var(--gap);
}

/* The vehicle page */

.back-link {
  display: inline-block;
  padding-block: 0.875rem;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.vehicle,
.details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap);
  align-items: start;
}

.slides {
  display: flex;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--header);
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.slides figure {
  position: relative;
  flex: 0 0 100%;
  min-width: 0;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.slides img {
  width: 100%;
  height: auto;
  aspect-ratio: 4 / 3;
  object-fit: contain;
}

.thumbnails {
  display: flex;
  gap: 0.5rem;
  overflow-x: auto;
  margin-top: 0.5rem;
  scrollbar-width: thin;
}

.thumbnails img {
  width: clamp(4.5rem, 9vw, 6.5rem);
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  object-fit: cover;
}

.thumbnails a:is(:hover, :focus) img {
  outline: 3px solid var(--primary);
  outline-offset: -3px;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.offer h1 + p {
  margin-top: 0.25rem;
}

.offer .button {
  width: 100%;
  margin-top: 1rem;
}

.total-price {
  font-size: 2.25rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.rows div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1rem;
  justify-content: space-between;
  padding-block: 0.5rem;
  border-top: 1px solid var(--border);
}

.rows dt {
  color: var(--secondary-text);
}

.rows dd {
  margin-left: auto;
  font-weight: 600;
}

.rows .savings > * {
  color: var(--success);
}

.rows .total > * {
  color: var(--text);
  font-weight: 700;
}

.specifications {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  column-gap: 2rem;
}

@media (min-width: 52rem) {
  .vehicle {
    grid-template-columns: minmax(0, 1fr) 24rem;
    grid-template-rows: auto 1fr;
  }

  .offer {
    position: sticky;
    top: var(--gap);
    grid-row: span 2;
  }
}
