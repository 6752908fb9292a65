SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.day_number(day date) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN (day - '2000-01-01'::date);
CREATE TABLE public.blocks (
    seq bigint NOT NULL,
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.blocks ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.blocks_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.carriers (
    user_id uuid NOT NULL,
    tax_id text NOT NULL,
    company_name text NOT NULL,
    verification text NOT NULL,
    rejection_reason text,
    check_due_at timestamp with time zone,
    verified_at timestamp with time zone,
    registered_on date,
    county text,
    regions text[] DEFAULT '{}'::text[] NOT NULL,
    routes jsonb DEFAULT '[]'::jsonb NOT NULL,
    match_keys text[] DEFAULT '{}'::text[] NOT NULL COLLATE pg_catalog."C",
    vehicle_types text[] DEFAULT '{}'::text[] NOT NULL
);
CREATE TABLE public.email_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    locale text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.empty_vehicles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    carrier_id uuid NOT NULL,
    vehicle_type text NOT NULL,
    origin jsonb NOT NULL,
    destination jsonb NOT NULL,
    origin_x double precision NOT NULL,
    origin_y double precision NOT NULL,
    origin_z double precision NOT NULL,
    destination_x double precision NOT NULL,
    destination_y double precision NOT NULL,
    destination_z double precision NOT NULL,
    reach box NOT NULL,
    most_detour_km double precision NOT NULL,
    date date NOT NULL,
    day_number integer GENERATED ALWAYS AS (public.day_number(date)) STORED,
    capacity text NOT NULL,
    note text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
ALTER TABLE public.empty_vehicles ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.empty_vehicles_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.feed_entries (
    key text NOT NULL COLLATE pg_catalog."C",
    seq bigint NOT NULL,
    request_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    type text NOT NULL,
    county text,
    expires_at timestamp with time zone NOT NULL
)
WITH (autovacuum_vacuum_scale_factor='0.005', autovacuum_vacuum_insert_scale_factor='0.005');
CREATE TABLE public.invitations (
    request_id uuid NOT NULL,
    carrier_id uuid NOT NULL
);
CREATE UNLOGGED TABLE public.job_heartbeats (
    job_id bigint NOT NULL,
    seen_at timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.load_ways (
    request_id uuid NOT NULL,
    seq bigint NOT NULL,
    customer_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    pickup_x double precision NOT NULL,
    pickup_y double precision NOT NULL,
    pickup_z double precision NOT NULL,
    dropoff_x double precision NOT NULL,
    dropoff_y double precision NOT NULL,
    dropoff_z double precision NOT NULL,
    span box NOT NULL,
    days daterange NOT NULL
)
WITH (autovacuum_vacuum_scale_factor='0.02');
CREATE TABLE public.media (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    sweep_at timestamp with time zone
);
CREATE TABLE public.media_uses (
    holder text NOT NULL,
    media_id uuid NOT NULL
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    thread_id text NOT NULL,
    seq integer NOT NULL,
    sender_id uuid NOT NULL,
    receiver_id uuid NOT NULL,
    text text NOT NULL,
    photo_id uuid,
    sent_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    hidden_at timestamp with time zone
);
CREATE SEQUENCE public.notice_order
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.notices (
    user_id uuid NOT NULL,
    seq bigint NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL,
    facts jsonb NOT NULL,
    actor_id uuid,
    actor_side text,
    request_id uuid,
    offer_id uuid,
    trip_id uuid,
    thread_id text,
    created_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    mail_lane text
);
CREATE TABLE public.offers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    request_id uuid NOT NULL,
    carrier_id uuid NOT NULL,
    price_minor integer NOT NULL,
    currency text NOT NULL,
    pickup_date date NOT NULL,
    delivery_date date NOT NULL,
    eta_minutes integer,
    status text NOT NULL,
    live integer GENERATED ALWAYS AS (((status = ANY (ARRAY['pending'::text, 'countered'::text])))::integer) STORED,
    stage text NOT NULL,
    rounds integer DEFAULT 0 NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    history jsonb NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT offers_price_minor_check CHECK ((price_minor > 0))
);
ALTER TABLE public.offers ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.offers_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.operator_actions (
    number bigint NOT NULL,
    operator text NOT NULL,
    action text NOT NULL,
    target text NOT NULL,
    reason text NOT NULL,
    taken_at timestamp with time zone NOT NULL
);
ALTER TABLE public.operator_actions ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.operator_actions_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.passkeys (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    credential_id text NOT NULL,
    public_key bytea NOT NULL,
    counter bigint NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.ratings (
    user_id uuid NOT NULL,
    side text NOT NULL,
    count integer NOT NULL,
    overall integer NOT NULL,
    punctuality integer NOT NULL,
    care integer NOT NULL,
    communication integer NOT NULL
);
CREATE TABLE public.reports (
    number bigint NOT NULL,
    reporter_id uuid NOT NULL,
    subject text NOT NULL,
    subject_id uuid NOT NULL,
    author_id uuid NOT NULL,
    content text NOT NULL,
    reason text NOT NULL,
    comment text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    settled_at timestamp with time zone
);
ALTER TABLE public.reports ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reports_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.request_alerts (
    request_id uuid NOT NULL,
    carrier_ids uuid[] NOT NULL,
    told integer GENERATED ALWAYS AS (cardinality(carrier_ids)) STORED
);
ALTER TABLE ONLY public.request_alerts ALTER COLUMN carrier_ids SET STORAGE EXTERNAL;
CREATE TABLE public.requests (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    customer_id uuid NOT NULL,
    type text NOT NULL,
    details jsonb NOT NULL,
    pickup jsonb NOT NULL,
    dropoff jsonb,
    time_zone text NOT NULL,
    date_from date NOT NULL,
    date_to date NOT NULL,
    photo_ids uuid[] NOT NULL,
    description text NOT NULL,
    distance_km double precision,
    status text NOT NULL,
    active integer GENERATED ALWAYS AS (((status = ANY (ARRAY['open'::text, 'accepted'::text, 'in_progress'::text])))::integer) STORED,
    accepted_offer_id uuid,
    booked_carrier_id uuid,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    hidden_at timestamp with time zone
);
ALTER TABLE public.requests ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.requests_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    trip_id uuid NOT NULL,
    author_id uuid NOT NULL,
    target_id uuid NOT NULL,
    target_side text NOT NULL,
    overall smallint NOT NULL,
    punctuality smallint NOT NULL,
    care smallint NOT NULL,
    communication smallint NOT NULL,
    comment text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    hidden_at timestamp with time zone
);
ALTER TABLE public.reviews ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reviews_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    push_token text,
    created_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN payload SET STORAGE EXTERNAL;
CREATE UNLOGGED SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
CREATE TABLE public.spent_challenges (
    challenge text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tax_registry_turn (
    next_call_at timestamp with time zone NOT NULL
);
CREATE SEQUENCE public.thread_activity
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.threads (
    id text NOT NULL,
    request_id uuid,
    empty_vehicle_id uuid,
    vehicle_route jsonb,
    customer_id uuid NOT NULL,
    carrier_id uuid NOT NULL,
    last_seq integer DEFAULT 0 NOT NULL,
    activity bigint DEFAULT nextval('public.thread_activity'::regclass) NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT threads_check CHECK ((num_nonnulls(request_id, empty_vehicle_id) = 1))
);
CREATE TABLE public.trips (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    request_id uuid NOT NULL,
    offer_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    carrier_id uuid NOT NULL,
    status text NOT NULL,
    active integer GENERATED ALWAYS AS (((status <> ALL (ARRAY['delivered'::text, 'cancelled'::text])))::integer) STORED,
    events jsonb NOT NULL,
    booking jsonb NOT NULL,
    no_show_from timestamp with time zone NOT NULL,
    cancellation jsonb,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.trips ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trips_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    display_name text,
    phone text,
    locale text NOT NULL,
    county text,
    notify_offers boolean DEFAULT true NOT NULL,
    notify_messages boolean DEFAULT true NOT NULL,
    notify_loads boolean DEFAULT true NOT NULL,
    created_at timestamp with time zone NOT NULL,
    suspended_at timestamp with time zone,
    deleted_at timestamp with time zone
);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
INSERT INTO public.carriers VALUES
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', '30000037', 'Trans Rapid SRL', 'verified', NULL, NULL, '2027-01-09 01:15:42.288+00', '2015-03-02', 'RO-CJ', '{RO-CJ}', '[]', '{RO-CJ}', '{van}');
INSERT INTO public.empty_vehicles OVERRIDING SYSTEM VALUE VALUES
	('06b89163-4334-4752-aac5-8f0b3b13fff2', 1, 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'van', '{"lat": 45.46427, "lng": 9.18951, "label": "Milano", "county": null, "country": "IT"}', '{"lat": 47.16222, "lng": 27.58889, "label": "Iași", "county": "RO-IS", "country": "RO"}', 0.6924038839005316, 0.1120209444347767, 0.7127609484023376, 0.6026320900666214, 0.31491453008390874, 0.73325534622256, '(29.58125774308304,54.43013540207235),(6.910494254140359,38.93048760863891)', 300, '2027-01-11', DEFAULT, '1.2 t', '', '2027-01-09 01:15:43.016+00', '2027-01-11 23:00:00+00', NULL);
INSERT INTO public.feed_entries VALUES
	('RO-CJ', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', 'RO-CJ', '2027-01-12 22:00:00+00'),
	('RO-CJ>RO-IS', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', 'RO-CJ', '2027-01-12 22:00:00+00'),
	('RO-CJ>RO', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', 'RO-CJ', '2027-01-12 22:00:00+00'),
	('RO', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', 'RO-CJ', '2027-01-12 22:00:00+00'),
	('RO>RO-IS', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', 'RO-CJ', '2027-01-12 22:00:00+00'),
	('RO>RO', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', 'RO-CJ', '2027-01-12 22:00:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-accounts', '2027-01-09T01:15:41.322Z'),
	('002-media', '2027-01-09T01:15:41.333Z'),
	('003-carriers', '2027-01-09T01:15:41.362Z'),
	('004-deals', '2027-01-09T01:15:41.410Z'),
	('005-chat', '2027-01-09T01:15:41.447Z'),
	('006-notices', '2027-01-09T01:15:41.455Z'),
	('007-passkeys-and-safety', '2027-01-09T01:15:41.482Z'),
	('008-feeds', '2027-01-09T01:15:41.501Z'),
	('009-job-heartbeats', '2027-01-09T01:15:41.505Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.load_ways VALUES
	('c83ab476-f5cb-4108-b795-503d73a0da0e', 2, 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', '2027-01-12 22:00:00+00', 0.6275473765415839, 0.2744296141508866, 0.7286100994858437, 0.6026320900666214, 0.31491453008390874, 0.73325534622256, '(27.59,47.16),(23.62,46.77)', '[2027-01-10,2027-01-13)');
INSERT INTO public.media VALUES
	('15d32967-222a-4757-9398-50db11506a0f', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', '2027-01-09 01:15:42.581+00', '2027-01-16 01:15:42.581+00'),
	('a7014947-26af-47cf-9e17-017f815c48e8', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', '2027-01-09 01:15:42.84+00', '2027-01-16 01:15:42.84+00');
INSERT INTO public.media_uses VALUES
	('message:4cbe6f79-c94d-431b-a068-ae7db740feb9', '15d32967-222a-4757-9398-50db11506a0f'),
	('c83ab476-f5cb-4108-b795-503d73a0da0e', 'a7014947-26af-47cf-9e17-017f815c48e8');
INSERT INTO public.messages VALUES
	('35e9b9af-cb2e-4fc5-b8b3-4d6af38e9e95', 'cb96891b-8be8-47c4-8920-329bffd446e7_ce44b455-9b85-40f9-ac84-e78d37b223ce', 1, 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'Bună ziua, ajung marți.', NULL, '2027-01-09 01:15:42.511+00', NULL, NULL),
	('4cbe6f79-c94d-431b-a068-ae7db740feb9', 'cb96891b-8be8-47c4-8920-329bffd446e7_ce44b455-9b85-40f9-ac84-e78d37b223ce', 2, 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', '', '15d32967-222a-4757-9398-50db11506a0f', '2027-01-09 01:15:42.595+00', NULL, NULL);
INSERT INTO public.notices VALUES
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 2, '0e93afc8-b8d2-43a3-9c46-62c00dda6e77', 'load', '{"request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', NULL, NULL, 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, NULL, NULL, '2027-01-09 01:15:42.47+00', NULL, NULL),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 3, 'a8b5619c-224c-4fc0-9332-2f40e6c70102', 'message', '{"preview": "Bună ziua, ajung marți."}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, NULL, 'cb96891b-8be8-47c4-8920-329bffd446e7_ce44b455-9b85-40f9-ac84-e78d37b223ce', '2027-01-09 01:15:42.514+00', NULL, NULL),
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 4, '5fe4d589-b994-4427-9149-c19517f8e946', 'message', '{"preview": ""}', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'customer', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, NULL, 'cb96891b-8be8-47c4-8920-329bffd446e7_ce44b455-9b85-40f9-ac84-e78d37b223ce', '2027-01-09 01:15:42.596+00', NULL, NULL),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 1, '6ad1547d-22c9-4e1b-92ca-d5000c662018', 'offerMade', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'cb96891b-8be8-47c4-8920-329bffd446e7', 'd965497a-f6dc-43da-87ef-1dd79e9022be', NULL, NULL, '2027-01-09 01:15:42.428+00', '2027-01-09 01:15:42.616+00', 'ordinary'),
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 5, 'fd4e5028-3c14-48e2-b145-b3f6cdb7bca2', 'booked', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'customer', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, '1a31228b-0a7b-4178-8da2-6e01034e605b', NULL, '2027-01-09 01:15:42.637+00', NULL, 'ordinary'),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 6, '2da03514-c55c-4b16-b08e-d7641a2580e3', 'departed', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, '1a31228b-0a7b-4178-8da2-6e01034e605b', NULL, '2027-01-09 01:15:42.673+00', NULL, NULL),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 7, 'a641fca4-f132-4a81-8961-10bd5cda649b', 'loaded', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, '1a31228b-0a7b-4178-8da2-6e01034e605b', NULL, '2027-01-09 01:15:42.694+00', NULL, NULL),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 8, '19670691-17ba-40f6-8faf-408667316c3c', 'onTheWay', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, '1a31228b-0a7b-4178-8da2-6e01034e605b', NULL, '2027-01-09 01:15:42.713+00', NULL, NULL),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 9, '531df94f-d3c5-4376-a453-cb83396ee41e', 'delivered', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, '1a31228b-0a7b-4178-8da2-6e01034e605b', NULL, '2027-01-09 01:15:42.747+00', NULL, NULL),
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 10, '38b07d7e-1cb1-4e8e-872e-2b6d9bec4c26', 'reviewed', '{"request": {"to": "București", "from": "Cluj-Napoca", "type": "freight"}}', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'customer', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, '1a31228b-0a7b-4178-8da2-6e01034e605b', NULL, '2027-01-09 01:15:42.786+00', NULL, NULL),
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 11, '5406b42a-4352-4be7-b5c4-92fe730b20ff', 'load', '{"request": {"to": "Iași", "from": "Cluj-Napoca", "type": "vehicle"}}', NULL, NULL, 'c83ab476-f5cb-4108-b795-503d73a0da0e', NULL, NULL, NULL, '2027-01-09 01:15:42.888+00', NULL, NULL),
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 12, '0508bd8a-b43f-4532-9d00-1553a4b8c51a', 'offerMade', '{"money": {"price": 1200, "currency": "RON"}, "request": {"to": "Iași", "from": "Cluj-Napoca", "type": "vehicle"}}', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 'c83ab476-f5cb-4108-b795-503d73a0da0e', '61c6584b-53fa-41fd-910d-8262e5f13b9d', NULL, NULL, '2027-01-09 01:15:42.929+00', '2027-01-09 01:15:42.978+00', 'ordinary'),
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 13, '66214ea9-b200-406d-b7b8-b76c52bec97a', 'offerCountered', '{"money": {"price": 1000.5, "currency": "RON"}, "request": {"to": "Iași", "from": "Cluj-Napoca", "type": "vehicle"}}', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'customer', 'c83ab476-f5cb-4108-b795-503d73a0da0e', '61c6584b-53fa-41fd-910d-8262e5f13b9d', NULL, NULL, '2027-01-09 01:15:42.987+00', NULL, NULL);
INSERT INTO public.offers OVERRIDING SYSTEM VALUE VALUES
	('d965497a-f6dc-43da-87ef-1dd79e9022be', 1, 'cb96891b-8be8-47c4-8920-329bffd446e7', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 120000, 'RON', '2027-01-10', '2027-01-11', NULL, 'accepted', DEFAULT, 'customer_turn', 0, 2, '[{"at": "2027-01-09T01:15:42.417Z", "by": "carrier", "kind": "offer", "note": "", "priceMinor": 120000}]', '2027-01-09 01:15:42.611+00'),
	('61c6584b-53fa-41fd-910d-8262e5f13b9d', 2, 'c83ab476-f5cb-4108-b795-503d73a0da0e', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 100050, 'RON', '2027-01-10', '2027-01-11', NULL, 'countered', DEFAULT, 'carrier_turn', 1, 2, '[{"at": "2027-01-09T01:15:42.925Z", "by": "carrier", "kind": "offer", "note": "", "priceMinor": 120000}, {"at": "2027-01-09T01:15:42.975Z", "by": "customer", "kind": "counter", "note": "", "priceMinor": 100050}]', '2027-01-09 01:15:42.976+00');
INSERT INTO public.rate_limits VALUES
	('code:email:3600:RS0mhb-CVEMpJZYBJ8TpAkv97j4tMcab4isGoqrNA6I', 1, 1799460941918),
	('code:email:86400:RS0mhb-CVEMpJZYBJ8TpAkv97j4tMcab4isGoqrNA6I', 1, 1799543741921),
	('code:network:3600:diILjFpgpZ5Ji8z9Oxk8ek_6i6TH-x0tY_Ve6rVQ_4Q', 2, 1799460941906),
	('code:email:3600:Yie-zO6xIIdlD_JoQ5ni8EZF0VNJMR7CGinSYhIQzL8', 1, 1799460941979),
	('code:email:86400:Yie-zO6xIIdlD_JoQ5ni8EZF0VNJMR7CGinSYhIQzL8', 1, 1799543742003);
INSERT INTO public.ratings VALUES
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 1, 4, 4, 4, 4);
INSERT INTO public.request_alerts VALUES
	('cb96891b-8be8-47c4-8920-329bffd446e7', '{ce44b455-9b85-40f9-ac84-e78d37b223ce}', DEFAULT),
	('c83ab476-f5cb-4108-b795-503d73a0da0e', '{ce44b455-9b85-40f9-ac84-e78d37b223ce}', DEFAULT);
INSERT INTO public.requests OVERRIDING SYSTEM VALUE VALUES
	('cb96891b-8be8-47c4-8920-329bffd446e7', 1, 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'freight', '{"pallets": 2, "widthCm": 80, "heightCm": 150, "lengthCm": 120, "weightKg": 800}', '{"lat": 46.77121, "lng": 23.62363, "label": "Cluj-Napoca", "county": "RO-CJ", "country": "RO"}', '{"lat": 44.43225, "lng": 26.10626, "label": "București", "county": "RO-B", "country": "RO"}', 'Europe/Bucharest', '2027-01-10', '2027-01-12', '{}', 'Două paleți cu cărți', 323.9, 'delivered', DEFAULT, 'd965497a-f6dc-43da-87ef-1dd79e9022be', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', '2027-01-09 01:15:42.381+00', '2027-01-12 22:00:00+00', NULL),
	('c83ab476-f5cb-4108-b795-503d73a0da0e', 2, 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'vehicle', '{"make": "Dacia", "runs": false, "model": "Logan", "service": "transport"}', '{"lat": 46.77121, "lng": 23.62363, "label": "Cluj-Napoca", "county": "RO-CJ", "country": "RO"}', '{"lat": 47.16222, "lng": 27.58889, "label": "Iași", "county": "RO-IS", "country": "RO"}', 'Europe/Bucharest', '2027-01-10', '2027-01-12', '{a7014947-26af-47cf-9e17-017f815c48e8}', '', 304, 'open', DEFAULT, NULL, NULL, '2027-01-09 01:15:42.859+00', '2027-01-12 22:00:00+00', NULL);
INSERT INTO public.reviews OVERRIDING SYSTEM VALUE VALUES
	('9d068e79-1976-4a48-adf1-2de7d732c17f', 1, '1a31228b-0a7b-4178-8da2-6e01034e605b', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'carrier', 4, 4, 4, 4, 'La timp.', '2027-01-09 01:15:42.78+00', NULL);
INSERT INTO public.sessions VALUES
	('8faa9e00-3c91-435d-801a-b349db9f0ea9', 'lLnkmhCDgoi_k65kb868WyiKk95KyJYk5KRy0cfoQ2k', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', NULL, '2027-01-09 01:15:42.037+00'),
	('25f57581-0eb9-4e2a-a05a-f0df47c8acf3', '533n3lk5vXiAlf-4l8AInSC1Gqkv5xlXbeSSllFWzXY', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', NULL, '2027-01-09 01:15:42.058+00');
INSERT INTO public.tax_registry_turn VALUES
	('2027-01-09 01:15:42.284064+00');
INSERT INTO public.threads VALUES
	('cb96891b-8be8-47c4-8920-329bffd446e7_ce44b455-9b85-40f9-ac84-e78d37b223ce', 'cb96891b-8be8-47c4-8920-329bffd446e7', NULL, NULL, 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 2, 4, '2027-01-09 01:15:42.613+00'),
	('c83ab476-f5cb-4108-b795-503d73a0da0e_ce44b455-9b85-40f9-ac84-e78d37b223ce', 'c83ab476-f5cb-4108-b795-503d73a0da0e', NULL, NULL, 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 0, 6, '2027-01-09 01:15:42.977+00');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES
	('1a31228b-0a7b-4178-8da2-6e01034e605b', 1, 'cb96891b-8be8-47c4-8920-329bffd446e7', 'd965497a-f6dc-43da-87ef-1dd79e9022be', 'afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'ce44b455-9b85-40f9-ac84-e78d37b223ce', 'delivered', DEFAULT, '[{"at": "2027-01-09T01:15:42.608Z", "status": "accepted", "photoIds": []}, {"at": "2027-01-09T01:15:42.671Z", "status": "departed", "photoIds": []}, {"at": "2027-01-09T01:15:42.693Z", "status": "loaded", "photoIds": []}, {"at": "2027-01-09T01:15:42.712Z", "status": "on_the_way", "photoIds": []}, {"at": "2027-01-09T01:15:42.746Z", "status": "delivered", "photoIds": []}]', '{"type": "freight", "price": 1200, "pickup": {"lat": 46.77121, "lng": 23.62363, "label": "Cluj-Napoca", "county": "RO-CJ", "country": "RO"}, "details": {"pallets": 2, "widthCm": 80, "heightCm": 150, "lengthCm": 120, "weightKg": 800}, "dropoff": {"lat": 44.43225, "lng": 26.10626, "label": "București", "county": "RO-B", "country": "RO"}, "currency": "RON", "distanceKm": 323.9, "etaMinutes": null, "pickupDate": "2027-01-10", "deliveryDate": "2027-01-11"}', '2027-01-10 22:00:00+00', NULL, '2027-01-09 01:15:42.608+00');
INSERT INTO public.users VALUES
	('afbc29aa-272e-41b3-aafd-9decfe4d3fea', 'person2@example.com', 'Ana Pop', '+40722100001', 'en', NULL, true, true, true, '2027-01-09 01:15:42.033+00', NULL, NULL),
	('ce44b455-9b85-40f9-ac84-e78d37b223ce', 'person5@example.com', 'Ion Radu', '+40722100004', 'en', NULL, true, true, true, '2027-01-09 01:15:42.05+00', NULL, NULL);
SELECT pg_catalog.setval('public.blocks_seq_seq', 1, false);
SELECT pg_catalog.setval('public.empty_vehicles_seq_seq', 1, true);
SELECT pg_catalog.setval('public.notice_order', 13, true);
SELECT pg_catalog.setval('public.offers_seq_seq', 2, true);
SELECT pg_catalog.setval('public.operator_actions_number_seq', 1, false);
SELECT pg_catalog.setval('public.reports_number_seq', 1, false);
SELECT pg_catalog.setval('public.requests_seq_seq', 2, true);
SELECT pg_catalog.setval('public.reviews_seq_seq', 1, true);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
SELECT pg_catalog.setval('public.thread_activity', 6, true);
SELECT pg_catalog.setval('public.trips_seq_seq', 1, true);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.carriers
    ADD CONSTRAINT carriers_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pkey PRIMARY KEY (email_hash);
ALTER TABLE ONLY public.empty_vehicles
    ADD CONSTRAINT empty_vehicles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.feed_entries
    ADD CONSTRAINT feed_entries_pkey PRIMARY KEY (key, seq) INCLUDE (request_id, customer_id, type, county, expires_at);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (request_id, carrier_id);
ALTER TABLE ONLY public.job_heartbeats
    ADD CONSTRAINT job_heartbeats_pkey PRIMARY KEY (job_id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.load_ways
    ADD CONSTRAINT load_ways_pkey PRIMARY KEY (request_id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.media_uses
    ADD CONSTRAINT media_uses_pkey PRIMARY KEY (holder, media_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_seq_key UNIQUE (thread_id, seq);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_pkey PRIMARY KEY (user_id, seq);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_actions
    ADD CONSTRAINT operator_actions_pkey PRIMARY KEY (number);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_credential_id_key UNIQUE (credential_id);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT ratings_pkey PRIMARY KEY (user_id, side);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (number);
ALTER TABLE ONLY public.request_alerts
    ADD CONSTRAINT request_alerts_pkey PRIMARY KEY (request_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_trip_id_author_id_key UNIQUE (trip_id, author_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_id_key UNIQUE (id);
ALTER TABLE ONLY public.spent_challenges
    ADD CONSTRAINT spent_challenges_pkey PRIMARY KEY (challenge);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_offer_id_key UNIQUE (offer_id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX blocks_blocked_id_blocker_id_idx ON public.blocks USING btree (blocked_id, blocker_id);
CREATE INDEX carriers_check_due_at_idx ON public.carriers USING btree (check_due_at) WHERE (check_due_at IS NOT NULL);
CREATE INDEX carriers_county_idx ON public.carriers USING btree (county);
CREATE INDEX carriers_match_keys_idx ON public.carriers USING gin (match_keys);
CREATE UNIQUE INDEX carriers_verified_tax_id ON public.carriers USING btree (tax_id) WHERE (verification = 'verified'::text);
CREATE INDEX empty_vehicles_carrier_id_idx ON public.empty_vehicles USING btree (carrier_id);
CREATE INDEX empty_vehicles_daterange_reach_idx ON public.empty_vehicles USING gist (daterange(date, date, '[]'::text), reach);
CREATE INDEX empty_vehicles_day_number_seq_idx ON public.empty_vehicles USING btree (day_number, seq) WHERE (deleted_at IS NULL);
CREATE INDEX empty_vehicles_expr_day_number_seq_idx ON public.empty_vehicles USING btree (((origin ->> 'county'::text)), day_number, seq);
CREATE INDEX empty_vehicles_expr_day_number_seq_idx1 ON public.empty_vehicles USING btree (((origin ->> 'country'::text)), day_number, seq);
CREATE INDEX empty_vehicles_expr_day_number_seq_idx2 ON public.empty_vehicles USING btree (((destination ->> 'county'::text)), day_number, seq);
CREATE INDEX empty_vehicles_expr_day_number_seq_idx3 ON public.empty_vehicles USING btree (((destination ->> 'country'::text)), day_number, seq);
CREATE INDEX feed_entries_request_id_idx ON public.feed_entries USING btree (request_id);
CREATE INDEX load_ways_days_span_idx ON public.load_ways USING gist (days, span);
CREATE INDEX media_owner_id_idx ON public.media USING btree (owner_id);
CREATE INDEX media_sweep_at_idx ON public.media USING btree (sweep_at) WHERE (sweep_at IS NOT NULL);
CREATE INDEX media_uses_media_id_idx ON public.media_uses USING btree (media_id);
CREATE INDEX messages_photo_id_idx ON public.messages USING btree (photo_id) WHERE (photo_id IS NOT NULL);
CREATE INDEX messages_receiver_id_thread_id_idx ON public.messages USING btree (receiver_id, thread_id) WHERE (read_at IS NULL);
CREATE UNIQUE INDEX notices_thread_id_user_id_idx ON public.notices USING btree (thread_id, user_id) WHERE (thread_id IS NOT NULL);
CREATE INDEX notices_user_id_idx ON public.notices USING btree (user_id) WHERE (read_at IS NULL);
CREATE INDEX offers_carrier_id_live_seq_idx ON public.offers USING btree (carrier_id, live, seq);
CREATE UNIQUE INDEX offers_one_live ON public.offers USING btree (request_id, carrier_id) WHERE (live = 1);
CREATE INDEX offers_request_id_carrier_id_seq_idx ON public.offers USING btree (request_id, carrier_id, seq);
CREATE INDEX passkeys_user_id_idx ON public.passkeys USING btree (user_id);
CREATE INDEX reports_author_id_idx ON public.reports USING btree (author_id);
CREATE INDEX reports_reporter_id_idx ON public.reports USING btree (reporter_id);
CREATE UNIQUE INDEX reports_subject_id_subject_reporter_id_idx ON public.reports USING btree (subject_id, subject, reporter_id) WHERE (settled_at IS NULL);
CREATE INDEX requests_customer_id_active_seq_idx ON public.requests USING btree (customer_id, active, seq);
CREATE INDEX requests_expires_at_idx ON public.requests USING btree (expires_at) WHERE (status = 'open'::text);
CREATE INDEX reviews_author_id_idx ON public.reviews USING btree (author_id);
CREATE INDEX reviews_target_id_seq_idx ON public.reviews USING btree (target_id, seq);
CREATE INDEX sessions_user_id_id_idx ON public.sessions USING btree (user_id) INCLUDE (id) WHERE (push_token IS NOT NULL);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX threads_carrier_id_activity_idx ON public.threads USING btree (carrier_id, activity);
CREATE INDEX threads_customer_id_activity_idx ON public.threads USING btree (customer_id, activity);
CREATE INDEX threads_request_id_idx ON public.threads USING btree (request_id);
CREATE INDEX trips_carrier_id_active_seq_idx ON public.trips USING btree (carrier_id, active, seq);
CREATE INDEX trips_customer_id_active_seq_idx ON public.trips USING btree (customer_id, active, seq);
CREATE UNIQUE INDEX trips_one_standing ON public.trips USING btree (request_id) WHERE (status <> 'cancelled'::text);
CREATE INDEX trips_request_id_idx ON public.trips USING btree (request_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.carriers
    ADD CONSTRAINT carriers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.empty_vehicles
    ADD CONSTRAINT empty_vehicles_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.feed_entries
    ADD CONSTRAINT feed_entries_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.load_ways
    ADD CONSTRAINT load_ways_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.media_uses
    ADD CONSTRAINT media_uses_media_id_fkey FOREIGN KEY (media_id) REFERENCES public.media(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_photo_id_fkey FOREIGN KEY (photo_id) REFERENCES public.media(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT ratings_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.request_alerts
    ADD CONSTRAINT request_alerts_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_booked_carrier_id_fkey FOREIGN KEY (booked_carrier_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_target_id_fkey FOREIGN KEY (target_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_carrier_id_fkey FOREIGN KEY (carrier_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id);
