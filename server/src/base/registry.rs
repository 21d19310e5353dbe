//! Where a feature declares what it has: routes, jobs, start-up work and journalled changes.

use std::{collections::HashMap, net::SocketAddr, time::Duration};

use axum::{
    Router,
    handler::Handler,
    routing::{self, MethodRouter},
};
use futures_util::{FutureExt, future::BoxFuture};
use serde_json::Value;
use utoipa::ToSchema;

use super::{
    State,
    db::Tx,
    error::Result,
    http::openapi::{Document, Operation, Signature},
    jobs::{self, Job},
    journal::Lasting,
};

type Task<S, T> = Box<dyn FnOnce(S) -> BoxFuture<'static, T> + Send>;
pub type Replays = HashMap<&'static str, fn(&Tx, Value) -> Result<()>>;
pub type Site<S> = fn(S) -> (SocketAddr, Router);

pub struct Registry<S> {
    pub router: Router<S>,
    pub document: Document,
    pub start_ups: Vec<Task<S, Result<()>>>,
    pub workers: Vec<Task<S, ()>>,
    pub replays: Replays,
    pub sites: Vec<(&'static str, Site<S>)>,
}

impl<S: State> Default for Registry<S> {
    fn default() -> Self {
        Self {
            router: Router::new(),
            document: Document::default(),
            start_ups: Vec::new(),
            workers: Vec::new(),
            replays: HashMap::new(),
            sites: Vec::new(),
        }
    }
}

macro_rules! methods {
    ($($method:ident),*) => {$(
        /// Adds a route. Its caller, parameters, body and reply are read off the handler's types.
        pub fn $method<H, T, Args>(&mut self, path: &'static str, handler: H, summary: &str) -> &mut Operation
        where
            H: Handler<T, S> + Signature<Args>,
            T: 'static,
        {
            self.unlisted(path, routing::$method(handler));
            let operation = self.document.add(stringify!($method), path, summary);
            H::describe(operation);
            operation
        }
    )*};
}

impl<S: State> Registry<S> {
    methods!(get, post, put, patch, delete);

    /// Adds a route that is no part of the API, such as a web page.
    pub fn unlisted(&mut self, path: &str, route: MethodRouter<S>) {
        self.router = std::mem::take(&mut self.router).route(path, route);
    }

    /// Names a schema that clients send or receive although no handler's signature holds it.
    pub fn schema<T: ToSchema>(&mut self) {
        self.document.loose.refer_to::<T>();
    }

    pub fn job<J: Job, F>(&mut self, run: impl Fn(S, J) -> F + Send + 'static)
    where
        F: Future<Output = Result<()>> + Send + 'static,
    {
        self.workers.push(Box::new(|state| jobs::work_through(state, run).boxed()));
    }

    pub fn every<F>(
        &mut self,
        name: &'static str,
        period: Duration,
        run: impl Fn(S) -> F + Send + 'static,
    ) where
        F: Future<Output = Result<()>> + Send + 'static,
    {
        self.workers.push(Box::new(move |state| jobs::repeat(state, name, period, run).boxed()));
    }

    /// Runs before the first request is taken. A failure stops the server.
    pub fn on_start<F>(&mut self, run: impl FnOnce(S) -> F + Send + 'static)
    where
        F: Future<Output = Result<()>> + Send + 'static,
    {
        self.start_ups.push(Box::new(|state| run(state).boxed()));
    }

    pub fn replay<C: Lasting>(&mut self) {
        self.replays.insert(C::KIND, |tx, change| serde_json::from_value::<C>(change)?.apply(tx));
    }

    /// Serves a router on a private port of its own.
    pub fn site(&mut self, name: &'static str, site: Site<S>) {
        self.sites.push((name, site));
    }
}
